import { render } from '@react-email/render';
import type { CSSProperties, ReactNode } from 'react';
import { FOOTER_COPY, type MailCopy } from './mailCopy';
import type { MailContent } from './mailer';

// Mail clients support only tables and inline styles reliably.
const styles = {
  body: {
    margin: 0,
    padding: '24px 12px',
    backgroundColor: '#F9F8F6',
    color: '#243842',
    fontFamily: 'Inter, Helvetica, Arial, sans-serif',
    lineHeight: 1.5,
  },
  table: {
    width: '100%',
    maxWidth: 520,
    margin: '0 auto',
    borderSpacing: 0,
    wordBreak: 'break-word',
  },
  header: {
    padding: 28,
    borderRadius: '24px 24px 0 0',
    backgroundColor: '#137386',
    color: '#FFFFFF',
    textAlign: 'center',
  },
  sun: { width: 16, height: 16, margin: '0 auto', borderRadius: 8, backgroundColor: '#E2BE75' },
  arc: {
    width: 44,
    height: 22,
    margin: '0 auto 10px',
    border: '5px solid #FFFFFF',
    borderBottom: 0,
    borderRadius: '27px 27px 0 0',
  },
  brand: { fontSize: 26, fontWeight: 800 },
  content: {
    padding: 28,
    borderRadius: '0 0 24px 24px',
    border: '1px solid #E8E6E1',
    backgroundColor: '#FFFFFF',
    fontSize: 16,
  },
  heading: { margin: 0, fontSize: 21 },
  code: {
    padding: 16,
    borderRadius: 16,
    backgroundColor: '#E2F0F2',
    color: '#0B5563',
    fontSize: 30,
    fontWeight: 800,
    letterSpacing: 5,
    textAlign: 'center',
  },
  action: {
    display: 'block',
    padding: 15,
    borderRadius: 16,
    backgroundColor: '#137386',
    color: '#FFFFFF',
    fontWeight: 700,
    textAlign: 'center',
    textDecoration: 'none',
  },
  closing: { marginBottom: 0, color: '#566872', fontSize: 14 },
  footer: { padding: '16px 28px', color: '#566872', fontSize: 12, textAlign: 'center' },
} satisfies Record<string, CSSProperties>;

function MailLayout({ copy }: { copy: MailCopy }): ReactNode {
  const { tagline, disclaimer } = FOOTER_COPY[copy.language];
  return (
    <html lang={copy.language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{copy.subject}</title>
      </head>
      <body style={styles.body}>
        <table role="presentation" style={styles.table}>
          <tbody>
            <tr>
              <td style={styles.header}>
                <div style={styles.sun} />
                <div style={styles.arc} />
                <div style={styles.brand}>Entretempo</div>
                <div>{tagline}</div>
              </td>
            </tr>
            <tr>
              <td style={styles.content}>
                <h1 style={styles.heading}>{copy.heading}</h1>
                <p>{copy.introduction}</p>
                <p style={styles.code}>{copy.code}</p>
                {copy.action && (
                  <a href={copy.action.url} style={styles.action}>
                    {copy.action.label}
                  </a>
                )}
                <p style={styles.closing}>{copy.closing}</p>
              </td>
            </tr>
            <tr>
              <td style={styles.footer}>{disclaimer}</td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>
  );
}

export async function renderMail(copy: MailCopy): Promise<MailContent> {
  const actionLine = copy.action && `${copy.action.label}: ${copy.action.url}`;
  const paragraphs = [
    'Entretempo',
    copy.heading,
    copy.introduction,
    copy.code,
    actionLine,
    copy.closing,
    FOOTER_COPY[copy.language].disclaimer,
  ];
  return {
    subject: copy.subject,
    html: await render(<MailLayout copy={copy} />),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
