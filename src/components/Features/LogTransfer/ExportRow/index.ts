export {ExportRow} from './ExportRow';
