import {StyleSheet, View} from 'react-native';

/** Inside a view that covers `region`, positions children from the page's corner. */
export default function PageOrigin({region, children}) {
  const {x, y, width, height} = region;
  const frameStyle = {left: -x, top: -y, width: x + width, height: y + height};
  return <View style={[styles.origin, frameStyle]}>{children}</View>;
}

const styles = StyleSheet.create({origin: {position: 'absolute'}});
