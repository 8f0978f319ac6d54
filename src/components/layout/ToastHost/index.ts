export {ToastHost} from './ToastHost';
