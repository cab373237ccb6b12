import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { TabScreen } from '../../components/Screen';
import { Tappable } from '../../components/layout';
import { useGatePasses, useOwnFace } from '../../hooks/appointments';
import { useUser } from '../../session/sessionStore';
import { GatePass } from './GatePass';

export function GatePassScreen({ navigation }) {
  const { t } = useTranslation();
  const passes = useGatePasses();
  const openFace = () => navigation.navigate('Face');
  const needsFace = useOwnFace().data?.photoUrl === null || passes.items.some((pass) => !pass.isFaceEnrolled);
  return (
    <TabScreen
      eyebrow={useUser().name}
      title={t('tabs.GatePass')}
      actions={<IconButton icon="person-circle-outline" label={t('face.title')} onPress={openFace} />}
    >
      <PagedList
        query={passes}
        header={
          needsFace && (
            <Notice
              icon="person-circle-outline"
              message={t('face.prompt')}
              action={{ label: t('common.add'), onPress: openFace }}
            />
          )
        }
        renderItem={(appointment) => (
          <Tappable onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}>
            <GatePass appointment={appointment} />
          </Tappable>
        )}
        empty={{
          icon: 'ticket-outline',
          title: t('appointment.noPassTitle'),
          message: t('appointment.noPassMessage'),
        }}
      />
    </TabScreen>
  );
}
