export {FollowHeartRow} from './FollowHeartRow';
