import { GAMES } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { GameArt } from '../../components/games/GameArt';
import { Badge, BadgeRow } from '../../components/ui/Badge';
import { TouchableCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useBestScores } from '../../hooks/useProgress';
import { useTranslator } from '../../hooks/useTranslator';
import { usePatientNavigation } from '../../navigation/routes';

export function GamesScreen(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const bestScores = useBestScores();

  return (
    <Screen title={t('tab.Games')} subtitle={t('game.subtitle')}>
      {GAMES.map((game) => (
        <TouchableCard
          key={game}
          className="gap-3"
          onPress={() => navigation.navigate('Game', { game })}
        >
          <GameArt game={game} />
          <Row
            leading={null}
            title={t(`game.${game}.title`)}
            subtitle={t(`game.${game}.description`)}
            trailing={<IconTile name="play" />}
          >
            {bestScores[game] !== undefined && (
              <BadgeRow>
                <Badge tone="watch" icon="award" label={`${t('game.best')}: ${bestScores[game]}`} />
              </BadgeRow>
            )}
          </Row>
        </TouchableCard>
      ))}
      <Notice body={t('game.notATest')} />
    </Screen>
  );
}
