import type {
    MediaFile,
    Post,
    PostRevision,
    SignOff,
} from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import {
    getResponseType,
    getSignOffRemarks,
    partitionSignOffs,
} from '../signOffs'
import { html, type Html } from './html'
import {
    getImageDataUri,
    renderCaption,
    renderDocument,
    renderFacts,
    renderHeader,
    renderTextSection,
    type PdfContext,
} from './layout'

function renderSignOffRow(
    post: Post,
    signOff: SignOff,
    context: PdfContext,
): Html {
    const status =
        signOff.at === null
            ? i18n.t(`feed.${getResponseType(post)}.pending`)
            : context.formatInstant(signOff.at)
    const signature =
        signOff.signature_id &&
        html`<img
            src="${getImageDataUri(context, signOff.signature_id)}"
            alt=""
        />`
    return html`<tr>
        <td>${signOff.user_name}</td>
        <td>${status}${getSignOffRemarks(post, signOff).map(renderCaption)}</td>
        <td>${signature}</td>
    </tr>`
}

function renderAttachmentNames(attachments: readonly MediaFile[]): Html | null {
    const fileNames = attachments.map(({ file_name }) => file_name).join('\n')
    return fileNames
        ? renderTextSection(i18n.t('feed.attachments'), fileNames)
        : null
}

function renderRevision(revision: PostRevision, context: PdfContext): Html {
    const title = i18n.t('feed.revision.title', { number: revision.number })
    return html`<article>
        ${renderHeader({ companyName: context.companyName, title, subtitle: revision.title })}
        ${renderTextSection(i18n.t(`feed.kinds.${revision.kind}`), revision.body)}
        ${renderAttachmentNames(revision.attachments)}
    </article>`
}

export function renderSignOffSheet(
    post: Post,
    signOffs: readonly SignOff[],
    context: PdfContext,
): string {
    const title = i18n.t('feed.signOffs.title')
    const completedLabel = i18n.t(`feed.${getResponseType(post)}.completed`)
    const { completed, pending } = partitionSignOffs(signOffs)
    const article = html`<article>
        ${renderHeader({ companyName: context.companyName, title, subtitle: post.title })}
        ${renderFacts([
            {
                label: i18n.t('feed.audience'),
                value: post.site_name ?? i18n.t('common.everyone'),
            },
            { label: i18n.t('feed.postedBy'), value: post.author_name },
            {
                label: i18n.t('feed.postedAt'),
                value: context.formatInstant(post.created_at),
            },
            {
                label: completedLabel,
                value: `${completed.length} / ${signOffs.length}`,
            },
        ])}
        ${renderTextSection(i18n.t(`feed.kinds.${post.kind}`), post.body)}
        ${renderAttachmentNames(post.attachments)}
        <h2>${i18n.t('feed.signOffs.people')}</h2>
        <table class="list">
            <thead>
                <tr>
                    <th>${i18n.t('feed.signOffs.name')}</th>
                    <th>${completedLabel}</th>
                    <th>${i18n.t('reports.signature.label')}</th>
                </tr>
            </thead>
            <tbody>
                ${[...completed, ...pending].map((signOff) => renderSignOffRow(post, signOff, context))}
            </tbody>
        </table>
    </article>`
    return renderDocument(title, [
        article,
        ...post.acknowledged_revisions.map((revision) =>
            renderRevision(revision, context),
        ),
    ])
}
