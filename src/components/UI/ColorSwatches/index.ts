export {ColorSwatches} from './ColorSwatches';
