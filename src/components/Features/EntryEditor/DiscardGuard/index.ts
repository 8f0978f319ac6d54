export {DiscardGuard} from './DiscardGuard';
