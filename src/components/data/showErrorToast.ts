import { getErrorMessage } from '../../services/requestError';
import { showToast } from '../common';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'danger' });
}
