import { useEffect } from 'react';
import { View } from 'react-native';

import { phone } from '../phone';
import { canDecode } from '../pictures';

export function Image({ source, onError, ...props }) {
  useEffect(() => {
    if (!canDecode(phone.readUri(source.uri))) {
      onError({ error: 'Cannot decode' });
    }
  }, [source.uri, onError]);
  return <View testID="image" role="img" source={source} {...props} />;
}
