import { html } from './html'

// Page breaks are unreliable inside flex and grid containers in WebKit, so
// anything that can span pages uses blocks or tables.
export const STYLESHEET = html`<style>
    @page {
        margin: 14mm 14mm 16mm;
        @bottom-right {
            content: counter(page) ' / ' counter(pages);
            font:
                8pt Roboto,
                Helvetica,
                Arial,
                sans-serif;
            color: #535f74;
        }
    }
    * {
        box-sizing: border-box;
    }
    body {
        margin: 0;
        font:
            10.5pt/1.45 Roboto,
            Helvetica,
            Arial,
            sans-serif;
        color: #1a1c1f;
        overflow-wrap: anywhere;
        -webkit-print-color-adjust: exact;
        print-color-adjust: exact;
    }
    article + article {
        break-before: page;
        page-break-before: always;
    }
    header {
        padding-bottom: 3mm;
        border-bottom: 2pt solid #135eaf;
    }
    .company {
        margin: 0;
        font-size: 11pt;
        font-weight: 700;
        color: #135eaf;
    }
    h1 {
        margin: 1mm 0 0;
        font-size: 21pt;
        line-height: 1.2;
    }
    .subtitle {
        margin: 1mm 0 0;
        font-size: 12pt;
        color: #434750;
    }
    h2 {
        margin: 7mm 0 2mm;
        font-size: 12pt;
        color: #135eaf;
        break-after: avoid;
    }
    table {
        width: 100%;
        border-collapse: collapse;
        table-layout: fixed;
    }
    tr,
    .unbroken {
        break-inside: avoid;
        page-break-inside: avoid;
    }
    .facts {
        margin-top: 5mm;
        background: #f1f3fb;
    }
    .facts td {
        padding: 3mm 4mm;
        vertical-align: top;
        font-weight: 700;
    }
    .caption {
        display: block;
        font-size: 8.5pt;
        font-weight: 400;
        color: #535f74;
    }
    .text {
        margin: 0;
        white-space: pre-wrap;
        orphans: 3;
        widows: 3;
    }
    .photo-row {
        display: flex;
        margin-bottom: 3mm;
    }
    figure {
        width: 32%;
        margin: 0;
    }
    figure + figure {
        margin-left: 2%;
    }
    figure img {
        display: block;
        width: 100%;
        height: 43.7mm;
        margin-bottom: 1mm;
        object-fit: contain;
        background: #f1f3fb;
    }
    .signature {
        display: block;
        width: 75mm;
        height: 26mm;
        padding-bottom: 1mm;
        margin-bottom: 1mm;
        object-fit: contain;
        object-position: left bottom;
        border-bottom: 0.75pt solid #737781;
    }
    .list th,
    .list td {
        padding: 2mm;
        border-bottom: 0.5pt solid #c3c6d1;
        text-align: left;
    }
    .list th {
        font-size: 8.5pt;
        color: #535f74;
    }
    .list .number {
        width: 26mm;
        text-align: right;
    }
    .list .total td {
        border-top: 1pt solid #1a1c1f;
        border-bottom: 0;
        font-weight: 700;
    }
    .list img {
        display: block;
        width: 100%;
        height: 13mm;
        object-fit: contain;
        object-position: left;
    }
</style>`
