export {PlayerErrorNotice} from './PlayerErrorNotice';
