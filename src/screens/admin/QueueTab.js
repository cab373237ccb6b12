import { useTranslation } from 'react-i18next';
import { TabScreen, Toolbar } from '../../components/Screen';
import { Segments } from '../../components/choices';

/** The props of the `EmptyState` of the queue worded by `admin.empty.<name>`. */
export function describeEmptyQueue(t, name) {
  return {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('admin.clear'),
    message: t(`admin.empty.${name}`),
  };
}

/** A tab that switches between the lists in `views`. The route's `view` param names the open one. */
export function QueueTab({ views, navigation, route }) {
  const { t } = useTranslation();
  const names = Object.keys(views);
  const name = names.includes(route.params?.view) ? route.params.view : names[0];
  const Queue = views[name];
  return (
    <TabScreen eyebrow={t('workspace.admin')} title={t(`tabs.${route.name}`)}>
      <Toolbar>
        <Segments
          options={names.map((value) => ({ value, label: t(`admin.view.${value}`) }))}
          value={name}
          onChange={(view) => navigation.setParams({ view })}
        />
      </Toolbar>
      <Queue navigation={navigation} />
    </TabScreen>
  );
}
