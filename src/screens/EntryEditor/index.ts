export {EntryEditor} from './EntryEditor';
