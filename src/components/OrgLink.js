import { useNavigation } from '@react-navigation/native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Avatar, OrgLabel } from './OrgLabel';
import { Column, Row, Tappable } from './layout';

/**
 * An org that opens its profile.
 * @param {{ org: import('../api/generated/client').OrgSummary }} props
 */
export function OrgLink({ org, note, trailing }) {
  const navigation = useNavigation();
  return (
    <Tappable hitSlop={spacing.xs} onPress={() => navigation.navigate('Profile', { orgId: org.id })}>
      <Row gap="md">
        <Avatar name={org.name} />
        <Column isFlexible>
          <OrgLabel org={org} isProminent note={note} />
        </Column>
        {trailing ?? <Icon name="chevron-forward" size={18} color="secondary" />}
      </Row>
    </Tappable>
  );
}
