{#- Mail clients need tables and inline styles. Those with a dark mode also read the style element. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ texts.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #111512 !important; }
        .card { background: #1A201C !important; border-color: #2D3832 !important; color: #F6F7F3 !important; }
        .brand { color: #8FD9BC !important; }
        .code { background: #1F382E !important; color: #8FD9BC !important; }
        .muted { color: #AAB3AB !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #F7F7F3;">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 440px; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
      <tr>
        <td class="brand" style="padding: 0 8px 16px; color: #1F6650; font-size: 22px; font-weight: 700;">
          <span aria-hidden="true" style="padding-right: 4px; letter-spacing: 2px;"><span style="color: #CF3620;">●</span><span style="color: #FFD43B;">●</span><span style="color: #16874A;">●</span></span>
          Cartlight
        </td>
      </tr>
      <tr>
        <td class="card" style="padding: 24px; border: 1px solid #E3E3DC; border-radius: 22px; background: #FFFFFF; color: #23261F;">
          <h1 style="margin: 0 0 8px; font-size: 28px; line-height: 1.2;">{{ texts.heading }}</h1>
          <p style="margin: 0;">{{ texts.instruction }}</p>
          <p class="code" style="margin: 24px 0; padding: 16px 0 16px 8px; border-radius: 16px; background: #DCEEE6; color: #1F6650; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ code }}</p>
          <p class="muted" style="margin: 0; color: #62655C; font-size: 15px;">{{ texts.validity }}</p>
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding: 16px 8px 0; color: #62655C; font-size: 13px;">
          <p style="margin: 0 0 12px;">{{ texts.unrequested }}</p>
          <p style="margin: 0;">{{ settings.operator_name }} · {{ settings.operator_address }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
