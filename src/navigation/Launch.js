// Restores what the device saved, then opens the app on the task that was under way, if any.
import { useEffect, useState } from 'react';
import { SETTINGS } from '../constants/settings';
import { SettingsMissingScreen } from '../screens/SettingsMissingScreen';
import { startPurchaseRecovery } from '../stores/purchaseRecovery';
import { taskToResume } from '../stores/resume';
import { restoreSavedStores } from '../stores/savedStore';
import { startSync } from '../stores/sync';
import { settingProblems } from '../utils/settingProblems';
import { RootStack } from './RootStack';

function RestoredApp() {
  const [opening, setOpening] = useState(null);

  useEffect(() => {
    restoreSavedStores().then(() => setOpening({ taskId: taskToResume() }));
  }, []);

  useEffect(() => (opening ? startSync() : undefined), [opening]);
  useEffect(() => (opening ? startPurchaseRecovery() : undefined), [opening]);

  return opening && <RootStack openTaskId={opening.taskId} />;
}

export function Launch() {
  const problems = settingProblems(SETTINGS);
  return problems.length > 0 ? <SettingsMissingScreen problems={problems} /> : <RestoredApp />;
}
