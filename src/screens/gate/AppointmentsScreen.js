import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen, Toolbar } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { useAppointments } from '../../hooks/appointments';
import { AppointmentCard } from './AppointmentCard';

export function AppointmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState('upcoming');
  return (
    <Screen title={t('appointment.list')}>
      <Toolbar>
        <Segments
          options={['upcoming', 'past'].map((value) => ({ value, label: t(`appointment.${value}`) }))}
          value={phase}
          onChange={setPhase}
        />
      </Toolbar>
      <PagedList
        query={useAppointments(phase === 'past')}
        renderItem={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
          />
        )}
        empty={{
          icon: 'calendar-outline',
          title: t(`appointment.empty.${phase}`),
          message: t('appointment.emptyMessage'),
        }}
      />
      <Footer>
        <Button
          icon="add"
          label={t('appointment.book')}
          onPress={() => navigation.navigate('BookAppointment')}
        />
      </Footer>
    </Screen>
  );
}
