import { useState } from 'react';
import { View } from 'react-native';

import { HomeHeader } from '@/components/home/home-header';
import { HomeOverview } from '@/components/home/home-overview';
import { ScreenTitle } from '@/components/layout/page-title';
import { ScreenBody } from '@/components/layout/screen';
import { SearchResults } from '@/components/search/search-results';
import { SearchField } from '@/components/ui/search-field';

export function HomeScreen() {
  const [search, setSearch] = useState('');

  return (
    <View className="flex-1 bg-page">
      <ScreenTitle title="Home" />
      <ScreenBody>
        <View className="gap-4 pt-2">
          <HomeHeader />
          <SearchField label="Search the studio" value={search} onChange={setSearch} />
        </View>
        {search.trim() ? <SearchResults search={search} /> : <HomeOverview />}
      </ScreenBody>
    </View>
  );
}
