export {LogTransfer} from './LogTransfer';
