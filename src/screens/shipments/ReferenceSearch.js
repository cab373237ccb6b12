import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SearchInput } from '../../components/form/Input';
import { compactReference } from '../../lib/shipments';

/** The box for a container or bill of lading number. `isFound` marks `reference` as one that the line knows. */
export function ReferenceSearch({ reference = '', isFound, onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState(reference);
  const typed = compactReference(text);
  function submitSearch() {
    if (!typed) return;
    onSearch(typed);
    // With no `reference` the result opens on another screen, and this box is ready for the next number.
    if (!reference) setText('');
  }
  const trailing =
    typed === reference ? (
      isFound && <Icon name="checkmark-circle" color="success" />
    ) : (
      <IconButton icon="arrow-forward" label={t('track.search')} isPlain onPress={submitSearch} />
    );
  return (
    <SearchInput
      label={t('track.reference')}
      autoCapitalize="characters"
      maxLength={50}
      isMono={text.length > 0}
      value={text}
      trailing={trailing}
      onChangeText={setText}
      onSubmitEditing={submitSearch}
    />
  );
}
