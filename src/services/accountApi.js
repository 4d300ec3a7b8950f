import { callRpc } from './backend';

export const fetchAccount = () => callRpc('account_summary');
