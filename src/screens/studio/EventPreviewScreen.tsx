export { EventPreviewScreen } from '../event/EventPreviewScreen';
