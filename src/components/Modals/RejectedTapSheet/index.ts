export {RejectedTapSheet} from './RejectedTapSheet';
