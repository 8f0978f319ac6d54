export {PowerButton} from './PowerButton';
