export {Glow} from './Glow';
