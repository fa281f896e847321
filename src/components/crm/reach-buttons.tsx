import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { openReachLink } from '@/services/crm/open-reach-link';
import { classNames } from '@/utils/class-names';
import { dialledNumber, mailLink } from '@domain/rules/reach-links';

type ReachButtonsProps = { email: string; phone: string };

export function ReachButtons({ email, phone }: ReachButtonsProps) {
  const number = dialledNumber(phone);
  if (!number && !email) return null;

  const ways = [
    { label: 'Call', icon: 'call', link: number && `tel:${number}` },
    { label: 'Text', icon: 'chatbubble', link: number && `sms:${number}` },
    { label: 'Write', icon: 'mail', link: email && mailLink(email) },
  ] as const;

  return (
    <View className="flex-row gap-2">
      {ways.map(({ label, icon, link }) => (
        <Pressable
          key={label}
          role="button"
          disabled={!link}
          onPress={() => openReachLink(link)}
          className={classNames(
            'flex-1 items-center gap-1 rounded-2xl bg-lavender/15 py-3 active:opacity-70',
            !link && 'opacity-40',
          )}
        >
          <Icon name={icon} tone="lavender" />
          <Text variant="label" tone="lavender">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
