import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Screen from '../../components/common/screen';
import TopBar from '../../components/header/top_bar';
import PageArea from '../../components/reader/page_area';
import SearchPanel from '../../components/search/search_panel';
import ThumbnailSidebar from '../../components/thumbnails/thumbnail_sidebar';
import {getPanelDocking} from '../../utils/layout/panels';

export default observer(function ReaderScreen({reader}) {
  const {isSidebarDocked, isSearchDocked} = getPanelDocking({
    windowWidth: useWindowDimensions().width,
    isSidebarOpen: reader.isSidebarOpen,
  });
  return (
    <Screen>
      <TopBar reader={reader} />
      <View style={styles.body}>
        {reader.isReady && (
          <ThumbnailSidebar reader={reader} isDocked={isSidebarDocked} />
        )}
        <PageArea reader={reader} />
        {reader.isReady && (
          <SearchPanel reader={reader} isDocked={isSearchDocked} />
        )}
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  body: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
});
