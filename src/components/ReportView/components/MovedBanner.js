import {useNavigation} from '@react-navigation/native';
import Banner from 'common/Banner/Banner';
import {useReportMoves} from 'hooks/useReportMoves';
import strings from 'localization/strings';
import {useState} from 'react';

/** Follows the report when sync gives it a new id, and says why. */
export default function MovedBanner({reportId}) {
  const navigation = useNavigation();
  const [cause, setCause] = useState(null);
  useReportMoves(move => {
    if (move.from === reportId) {
      setCause(move.cause);
      navigation.setParams({reportId: move.to});
    }
  });
  return cause ? (
    <Banner tone="caution" text={strings.sync.moved(cause)} />
  ) : null;
}
