import { useTranslation } from 'react-i18next';
import { useServices } from '../providers/ServicesContext';

/** The question that every form asks before it drops unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { feedback } = useServices();
  return () => feedback.confirm(t('common.discard', { returnObjects: true }));
}
