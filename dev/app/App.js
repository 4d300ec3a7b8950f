export { App } from '../../App';
