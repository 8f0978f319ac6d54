export {EraseLogRow} from './EraseLogRow';
