export {StorageNotice} from './StorageNotice';
