import { AppError } from '@/domain/errors';
import { getRelationshipId, openOfficePackage } from '../reflowable/officePackage';
import { renderSlide } from './renderSlide';
import type { OpenBook } from '../../sourceBook';

export const openBook: OpenBook = async (context) => {
    const officePackage = await openOfficePackage(context);
    const { mainPath, metadata, loadResource } = officePackage;
    const presentation = await officePackage.readXml(mainPath);
    const relationships = await officePackage.readRelationships(mainPath);
    const slidePaths = Array.from(
        presentation.querySelectorAll(':scope > sldIdLst > sldId'),
    ).flatMap(
        (slide) =>
            relationships.find(({ id }) => id === getRelationshipId(slide, 'id'))?.target ?? [],
    );
    if (slidePaths.length === 0) throw new AppError('fileEmpty', `${mainPath} lists no slide`);

    const chapters = slidePaths.map((slidePath, index) => ({
        path: `slide-${index}.html`,
        loadHtml: () => renderSlide(officePackage, slidePath, index + 1),
    }));
    return { metadata, loadContent: async () => ({ chapters, loadResource }) };
};
