import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { momentIn, type Moment } from '@/domain/moment';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { Chip } from '../../atoms/Chip';
import { useTimeWords } from '../../hooks/useTimeWords';
import { useServices } from '../../providers/ServicesContext';

const SPANS = [30 * MINUTE, HOUR];

interface AgoChipsProps {
  /** Null means now. */
  value: Moment | null;
  onChange: (value: Moment | null) => void;
}

/** "Now", "30 min ago" and "1 h ago". */
export function AgoChips({ value, onChange }: AgoChipsProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const words = useTimeWords();
  const [tapped, setTapped] = useState<{ span: number; at: Instant }>();

  function handleSpan(span: number): void {
    const at = clock.now() - span;
    setTapped({ span, at });
    onChange(momentIn(clock.zone, at));
  }

  return (
    <>
      <Chip text={t('time.now')} isSelected={value === null} onPress={() => onChange(null)} />
      {SPANS.map((span) => (
        <Chip
          key={span}
          text={t('time.ago', { span: words.span(span) })}
          isSelected={tapped?.span === span && tapped.at === value?.at}
          onPress={() => handleSpan(span)}
        />
      ))}
    </>
  );
}
