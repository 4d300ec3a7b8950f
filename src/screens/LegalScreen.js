import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { LEGAL_PAGES } from '../constants/legalPages';
import { space } from '../constants/tokens';

export function LegalScreen({ route }) {
  const { title, summary, sections } = LEGAL_PAGES[route.params.page];
  return (
    <Screen title={title}>
      <Text variant="title">{summary}</Text>
      {Object.entries(sections).map(([heading, text]) => (
        <View key={heading} style={styles.section}>
          <Text variant="headline" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text ink="textOnWash" selectable>
            {text}
          </Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginTop: space.xs },
});
