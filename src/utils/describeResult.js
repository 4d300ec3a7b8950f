import { FAILURE_ADVICE } from '../constants/errorWording';
import { canExport } from './taskState';

const STAGES = {
  cutout: 'Cutting out your product',
  render: 'Setting it on the background',
  check: 'Checking it against your photo',
};

/** A result's state in words, with the tone to show it in and what happens next. */
export function describeResult(result) {
  const advice = FAILURE_ADVICE[result.errorCode] ?? FAILURE_ADVICE.other;
  const nextStep = canExport(result) ? 'Checked and ready to export' : 'Tap to review';
  return {
    queued: { state: 'Queued', tone: 'neutral', detail: 'Waiting for its turn' },
    running: { state: 'Running', tone: 'info', detail: STAGES[result.stage] },
    done: { state: 'Done', tone: 'success', detail: nextStep },
    rejected: { state: 'Rejected', tone: 'neutral', detail: 'You can view it, but not export it' },
    failed: { state: 'Failed', tone: 'danger', detail: advice },
    timed_out: { state: 'Timed out', tone: 'warning', detail: advice },
  }[result.status];
}
