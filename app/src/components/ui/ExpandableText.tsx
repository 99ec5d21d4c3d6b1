import { useState, type ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from './Button';
import { Text } from './Text';

const CHARACTERS_PER_LINE = 100;

interface ExpandableTextProps {
  text: string;
  lineCount: number;
  variant?: 'body' | 'small';
}

/** Collapses text that is likely to exceed `lineCount` lines. */
export function ExpandableText({ text, lineCount, variant }: ExpandableTextProps): ReactNode {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > lineCount * CHARACTERS_PER_LINE;
  return (
    <>
      <Text
        variant={variant}
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? lineCount : undefined}
      >
        {text}
      </Text>
      {isCollapsed && (
        <Button
          label={t('common.readAll')}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
