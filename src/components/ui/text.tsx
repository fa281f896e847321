import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_TONES, type Tone } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

const VARIANTS = {
  hero: 'text-[28px] font-bold leading-[34px] tracking-tight',
  figure: 'text-[26px] font-bold leading-[32px]',
  headline: 'text-[20px] font-bold leading-[26px]',
  title: 'text-[16px] font-semibold leading-[22px]',
  body: 'text-[15px] leading-[22px]',
  label: 'text-[14px] font-semibold leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  eyebrow: 'text-[11px] font-semibold uppercase leading-[16px] tracking-[1.2px]',
  tiny: 'text-[11px] font-semibold leading-[16px]',
};

type TextProps = NativeTextProps & { variant?: keyof typeof VARIANTS; tone?: Tone };

/** All text in the app. */
export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  const defaultTone = variant === 'caption' || variant === 'eyebrow' ? 'soft' : 'ink';
  return (
    <NativeText
      className={classNames(VARIANTS[variant], TEXT_TONES[tone ?? defaultTone], className)}
      {...props}
    />
  );
}
