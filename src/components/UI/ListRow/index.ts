export {ListRow} from './ListRow';
