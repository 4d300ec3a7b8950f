import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { color } from '../constants/tokens';
import { BackgroundsScreen } from '../screens/BackgroundsScreen';
import { GoalScreen } from '../screens/GoalScreen';
import { LedgerScreen } from '../screens/LedgerScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LinkEmailScreen } from '../screens/LinkEmailScreen';
import { MarkProductScreen } from '../screens/MarkProductScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { StoreScreen } from '../screens/StoreScreen';
import { TaskScreen } from '../screens/TaskScreen';
import { stackWithTask } from '../utils/stackWithTask';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.primary, background: color.page },
};

// The iOS back swipe would fight drags that start near the left edge.
const HAS_OWN_DRAGS = { gestureEnabled: false };

export function RootStack({ openTaskId }) {
  const resumed = openTaskId && stackWithTask(openTaskId);
  return (
    <NavigationContainer theme={THEME} initialState={resumed} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="MarkProduct" component={MarkProductScreen} options={HAS_OWN_DRAGS} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="Backgrounds" component={BackgroundsScreen} />
        <Stack.Screen name="Task" component={TaskScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} options={HAS_OWN_DRAGS} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="Ledger" component={LedgerScreen} />
        <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
