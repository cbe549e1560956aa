const fence = '```';

/** Replies that together contain every Markdown element. Each is about one screen long. */
export const markdownSamples = {
  code: `Use **exponential backoff with jitter**, so clients don’t retry together.

${fence}python
def fetch_with_retry(url, attempts=5):
    for attempt in range(attempts):
        reply = client.get(url)
        if reply.status_code != 429:
            return reply
        # Full jitter, capped at 30 s, as the provider's documentation advises
        sleep(uniform(0, min(30, 2 ** attempt)))
    raise TimeoutError("rate limited")
${fence}

### Before you ship it

- Honour \`Retry-After\` when it is sent.
- Only retry requests that are safe to repeat.`,

  tables: `The **break clause** is the cheapest. It applies from 1 March and needs written notice. [1][2]

| Option | Notice | Cost |
|---|---|--:|
| Break clause | 2 months | £0 |
| New tenant | 1 month | £50 |
| Early surrender | By agreement | £1,450 |

| Status | Meaning | Retry | Header |
|:-:|---|---|---|
| **429** | The client sent too many requests in a short time | Yes<br>With backoff | \`Retry-After\` |
| **401** | 密钥无效或已被撤销 | No | \`WWW-Authenticate\` |`,

  text: `# Moving checklist
## Before the move
1. Give notice
   - Write to the *landlord*
     - Keep a copy of the ***signed*** letter
2. Book a van for ~~Friday~~ Saturday, from $40 to $65 an hour

#### On the day
- [x] Read the meters
- [ ] Return the keys

> The deposit is due back within 10 days of the check-out inspection.

---

See [the tenancy guide](https://example.com/guides/tenancy?section=9) and ![Floor plan](https://example.com/plan.png).
请看**“第三章”**的例题。`,

  math: String.raw`The roots of $ax^2 + bx + c = 0$ with $a \ne 0$ are

$$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a} \tag{1}$$

面积$\pi r^2$（$r$为半径），即 $\text{面积} = \frac{1}{2} C r$。

\[
\left(\begin{array}{cc|c} 1 & 2 & 3 \\ 4 & 5 & 6 \\ 7 & 8 & 9 \end{array}\right) \quad
\boxed{\overline{a+b} = \underbrace{c+d+e}_{n}}
\]

The matrix \(\begin{bmatrix} 1 & 0 \\ 0 & 1 \end{bmatrix}\) changes nothing.

In full, $(a+b)^5 = a^5 + 5a^4b + 10a^3b^2 + 10a^2b^3 + 5ab^4 + b^5$ and an invalid formula shows its source: $\frac{1}{$.`,
};
