import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import packages from '../../../assets/open-source-licences.json'
import { CardList } from '../../components/CardList'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Sheet } from '../../components/Sheet'

export default function OpenSourceLicencesScreen() {
    const { t } = useTranslation()
    const [selectedPackage, setSelectedPackage] = useState<
        (typeof packages)[number] | null
    >(null)

    return (
        <Screen title={t('settings.openSourceLicences')}>
            <CardList
                items={packages}
                getKey={({ name }) => name}
                renderItem={(item) => (
                    <ListRow
                        title={item.name}
                        description={item.licence}
                        onPress={() => setSelectedPackage(item)}
                    />
                )}
            />
            {selectedPackage && (
                <Sheet
                    title={selectedPackage.name}
                    subtitle={selectedPackage.licence}
                    onClose={() => setSelectedPackage(null)}
                >
                    <Text variant="bodyMedium" selectable>
                        {selectedPackage.paragraphs.join('\n\n') ||
                            t('settings.noLicenceText', {
                                licence: selectedPackage.licence,
                            })}
                    </Text>
                </Sheet>
            )}
        </Screen>
    )
}
