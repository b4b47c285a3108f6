import {screen} from '@testing-library/react-native';
import SearchResultCell from '../../src/components/cells/search_result';
import {renderWithStores} from '../support/components';
import {openTestReader} from '../support/reader';

test('a result shows its match in bold', async () => {
  const {tablet, reader} = await openTestReader({pages: ['The budget grew']});
  const {search} = reader;
  await search.open({query: 'Budget'});

  await renderWithStores(
    tablet,
    <SearchResultCell search={search} match={search.matches[0]} index={0} />,
  );

  expect(screen.getByText('budget')).toHaveStyle({
    fontFamily: 'Pretendard-Bold',
  });
});
