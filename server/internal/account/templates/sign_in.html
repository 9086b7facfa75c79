<!doctype html>
{{- /* Mail clients support only tables and inline styles. */}}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>Sign in to Weighpoint</title>
  </head>
  <body style="margin:0;background:#06121E">
    <div style="display:none">Your link and code work for 15 minutes.</div>
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#06121E">
      <tr>
        <td align="center" style="padding:32px 16px;font:16px/24px Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif;color:#A3B9CC">
          <p style="margin:0 0 24px;font-size:22px;font-weight:800;color:#F0F6FC">Weigh<span style="color:#19D3AE">point</span></p>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0D1C2E" style="max-width:440px;border:1px solid #1E2C3D;border-radius:20px">
            <tr>
              <td align="center" style="padding:32px 24px;font-size:16px;line-height:24px;color:#A3B9CC">
                <h1 style="margin:0 0 8px;font-size:28px;line-height:34px;color:#F0F6FC">Ready to sign in?</h1>
                <p style="margin:0 0 24px">Tap the button on your phone.</p>
                <a href="{{.Link}}" style="display:block;padding:15px 24px;border-radius:16px;background:#19D3AE;color:#04201A;font-weight:700;text-decoration:none">Sign in to Weighpoint</a>
                <p style="margin:32px 0 12px">On another device? Type this code into the app.</p>
                <p style="margin:0;padding:16px 0;border-radius:16px;background:#15283F;color:#F0F6FC;font-size:28px;font-weight:800;letter-spacing:4px">{{.Code}}</p>
              </td>
            </tr>
          </table>
          <p style="max-width:440px;margin:24px 0 0;font-size:13px;line-height:20px;color:#829CB3">The link and the code work once, for 15 minutes. Never pass them on. If you didn't ask to sign in, ignore this message.</p>
        </td>
      </tr>
    </table>
  </body>
</html>
