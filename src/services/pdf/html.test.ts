import { describe, expect, it } from '@jest/globals'
import fc from 'fast-check'

import { html } from './html'

describe('html', () => {
    it('escapes an interpolated string', () => {
        const text = `<img src="x" alt='&'>`

        expect(html`${text}`.toString()).toBe(
            '&lt;img src=&quot;x&quot; alt=&#39;&amp;&#39;&gt;',
        )
    })

    it('escapes a nested template once', () => {
        const items = ['a & b', 'c'].map((text) => html`<i>${text}</i>`)

        expect(html`<b>${items}</b>`.toString()).toBe(
            '<b><i>a &amp; b</i><i>c</i></b>',
        )
    })

    it('omits false and null but renders zero', () => {
        expect(html`${false}${null}${0}`.toString()).toBe('0')
    })

    it('never renders a markup character from a string', () => {
        fc.assert(
            fc.property(fc.string(), (text) => {
                expect(html`${text}`.toString()).not.toMatch(/[<>"']/)
            }),
            { seed: 1 },
        )
    })
})
