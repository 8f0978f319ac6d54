export {ListeningChip} from './ListeningChip';
