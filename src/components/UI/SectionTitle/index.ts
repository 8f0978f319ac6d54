export {SectionTitle} from './SectionTitle';
