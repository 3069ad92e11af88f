export { confirmAction, setSwitch } from './interactions';
