export {GestureFeedback, type FeedbackKind} from './GestureFeedback';
