import { createContext, type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenTitle } from '@/components/layout/page-title';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIC_CLEARANCE_PX } from '@/constants/layout';
import { useGo } from '@/hooks/use-go';
import { classNames } from '@/utils/class-names';

/** Where Back leads on a screen that names no place of its own. */
export const DefaultBackContext = createContext<string | undefined>(undefined);

const COLUMN = 'w-full max-w-4xl self-center';

/** True for a list while a detail is open beside it. */
export const BesideDetailContext = createContext(false);

type ScreenProps = {
  title: string;
  eyebrow?: string;
  /** Shows Back. It leads here when the screen was opened by a link. */
  backTo?: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls itself. */
  scrolls?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  eyebrow,
  backTo,
  actions,
  footer,
  scrolls = true,
  children,
}: ScreenProps) {
  const go = useGo();
  const defaultBackTo = use(DefaultBackContext);
  const backRoute = backTo ?? defaultBackTo;
  const hasBack = backRoute !== undefined;
  const isBesideDetail = use(BesideDetailContext);

  return (
    <View className="flex-1 bg-page">
      {!isBesideDetail && <ScreenTitle title={title} />}
      <View
        className={classNames(
          'min-h-[68px] flex-row flex-wrap content-center items-center gap-1 py-2 pr-4',
          hasBack ? 'pl-2' : 'pl-5',
          scrolls && COLUMN,
        )}
      >
        {hasBack && (
          <IconButton
            icon="chevron-back"
            label="Back"
            tone="lavender"
            onPress={() => go.back(backRoute)}
          />
        )}
        <View className="grow basis-20">
          {eyebrow ? (
            <Text variant="eyebrow" numberOfLines={2}>
              {eyebrow}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant={hasBack || footer ? 'headline' : 'hero'}
            numberOfLines={scrolls ? 3 : 2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">{actions}</View>
      </View>
      {scrolls ? <ScreenBody>{children}</ScreenBody> : children}
      {footer ? (
        <View className="border-t border-hairline">
          <View className={`${COLUMN} gap-2 px-5 py-3`}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

type ScreenBodyProps = { children: ReactNode };

export function ScreenBody({ children }: ScreenBodyProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} className="flex-1">
      <View className={`${COLUMN} gap-5 px-5 pt-1`} style={{ paddingBottom: MIC_CLEARANCE_PX }}>
        {children}
      </View>
    </ScrollView>
  );
}
