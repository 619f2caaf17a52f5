import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon icon={Search} tone="muted" />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon={X}
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
