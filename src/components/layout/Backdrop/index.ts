export {Backdrop} from './Backdrop';
