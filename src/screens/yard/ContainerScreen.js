import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Body, Footer, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ChipGroup } from '../../components/choices';
import { runMutation } from '../../components/feedback';
import { ContainerLabel, Facts } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { RowGroup, Section, ValueRow } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useContainer, useSaveHold, useSetExamination, useTakeOutContainer } from '../../hooks/yards';
import { formatDayAndTime } from '../../lib/dates';
import { formatContainerNumber } from '../../lib/identifiers';
import {
  canPlanYard,
  EXAMINATIONS,
  findReleaseObstacle,
  formatContainerKind,
  formatSlot,
  formatStay,
} from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { ContainerTag } from './ContainerCard';
import { ContainerHistory } from './ContainerHistory';
import { RetrievalMoves } from './RetrievalMoves';

/** @typedef {{ container: import('../../api/generated/client').Container }} Props */

/** @param {Props} props */
function Summary({ container }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Row justify="space-between" isWrapping>
        <ContainerLabel number={container.number} variant="heading" />
        <ContainerTag container={container} />
      </Row>
      {container.slot && <Text variant="figure">{formatSlot(container.slot)}</Text>}
      <Facts
        items={[
          formatContainerKind(container),
          t(container.isLaden ? 'container.isLaden' : 'container.empty'),
          formatStay(container),
          container.examination === 'done' && t('examination.done'),
        ]}
      />
      {container.pickupAt && (
        <Notice
          icon="calendar-outline"
          message={t('container.pickupBooked', { time: formatDayAndTime(container.pickupAt) })}
        />
      )}
      {container.holdReason && (
        <Notice tone="error" icon="lock-closed-outline" message={container.holdReason} />
      )}
    </Card>
  );
}

/** @param {Props} props */
function Clearance({ container: { id, examination, holdReason } }) {
  const { t } = useTranslation();
  const setExamination = useSetExamination(id);
  const saveHold = useSaveHold(id);
  const [isAsking, setIsAsking] = useState(false);
  const releaseHold = () =>
    runMutation(saveHold, {
      question: { title: t('hold.releaseTitle'), message: holdReason, confirmLabel: t('hold.release') },
    });
  return (
    <Section title={t('examination.title')}>
      <ChipGroup
        label={t('examination.title')}
        isStretched
        options={EXAMINATIONS.map((value) => ({ value, label: t(`examination.short.${value}`) }))}
        value={examination}
        onChange={(input) => runMutation(setExamination, { input })}
      />
      <Button
        variant="secondary"
        icon={holdReason ? 'lock-open-outline' : 'lock-closed-outline'}
        label={t(holdReason ? 'hold.release' : 'hold.set')}
        onPress={holdReason ? releaseHold : () => setIsAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          title={t('hold.set')}
          suggestions={['customs', 'line', 'payment', 'damage'].map((key) => t(`hold.reasons.${key}`))}
          submitLabel={t('hold.set')}
          onSubmit={saveHold.mutateAsync}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}

/** @param {Props} props */
function Actions({ container, navigation }) {
  const { t } = useTranslation();
  const takeOut = useTakeOutContainer(container.id);
  const number = formatContainerNumber(container.number);
  const obstacle = findReleaseObstacle(container);
  const question = {
    title: t('retrieval.takeOutTitle', { number }),
    message: t('retrieval.takeOutMessage'),
    confirmLabel: t('retrieval.takeOut'),
  };
  return (
    <Footer>
      {obstacle ? (
        <Text variant="caption" align="center">
          {t(`errors.${obstacle}`)}
        </Text>
      ) : null}
      <Row align="stretch">
        <Button
          flex={1}
          variant="secondary"
          label={t('retrieval.takeOut')}
          isDisabled={Boolean(obstacle)}
          isPending={takeOut.isPending}
          onPress={() =>
            runMutation(takeOut, { question, successMessage: t('retrieval.takenOut', { number }) })
          }
        />
        <Button
          flex={1}
          label={t(container.slot ? 'placement.move' : 'placement.title')}
          onPress={() => navigation.navigate('PlaceContainer', { containerId: container.id })}
        />
      </Row>
    </Footer>
  );
}

export function ContainerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { containerId } = route.params;
  const query = useContainer(containerId);
  const canEdit = canPlanYard(useUser()) && query.data && !query.data.gateOutAt;
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('container.edit')}
      isPlain
      onPress={() => navigation.navigate('ContainerForm', { containerId })}
    />
  );
  return (
    <Screen title={t('container.title')} actions={canEdit && editButton}>
      <QueryView query={query}>
        {(container) => (
          <>
            <Body onRefresh={query.refetch}>
              <Summary container={container} />
              {container.blockerCount > 0 && (
                <RetrievalMoves container={container} isPlanner={canEdit} navigation={navigation} />
              )}
              <RowGroup>
                {['shippingLine', 'customer', 'cargoType', 'billOfLading']
                  .filter((field) => container[field])
                  .map((field) => (
                    <ValueRow key={field} label={t(`container.${field}`)} value={container[field]} />
                  ))}
              </RowGroup>
              {canEdit && <Clearance container={container} />}
              <ContainerHistory container={container} />
            </Body>
            {canEdit && container.blockerCount === 0 && (
              <Actions container={container} navigation={navigation} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
