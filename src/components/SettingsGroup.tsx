import { Children, Fragment, type ReactNode } from 'react';
import { Box } from './Box';
import { Card, Divider } from './Card';
import { Text } from './Text';

interface SettingsGroupProps {
    readonly title?: string;
    readonly footer?: string;
    readonly children: ReactNode;
}

/** A card of rows under a caption, with a divider between its direct children. */
export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
    return (
        <Box gap="s">
            {title ? (
                <Text role="heading" variant="overline" paddingHorizontal="xs">
                    {title}
                </Text>
            ) : null}
            <Card overflow="hidden">
                {Children.toArray(children).map((child, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Divider marginLeft="m" />}
                        {child}
                    </Fragment>
                ))}
            </Card>
            {footer ? (
                <Text variant="small" paddingHorizontal="xs">
                    {footer}
                </Text>
            ) : null}
        </Box>
    );
}
