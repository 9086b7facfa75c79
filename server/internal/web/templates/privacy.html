{{define "title"}}Privacy Policy{{end}}

{{define "content"}}
<article class="prose">
  <p class="overline">Legal</p>
  <h1>Privacy Policy</h1>
  <p>Your spots are yours. We show no ads and sell no data.</p>

  <h2>What we store</h2>
  <ul>
    <li>Your e-mail address, public name, photo and weight unit.</li>
    <li>The spots, trips, catches and photos you save. Location data is removed from photos.</li>
    <li>Who you follow, block or report, your reactions, and the tournaments you host or enter.</li>
    <li>The store's reference and end date for your subscription. We never see your card.</li>
  </ul>
  <p>You can read conditions without an account. The app asks for your location only when you use it to find waters or
    mark a place.</p>

  <h2>What other people see</h2>
  <ul>
    <li>Your public name and photo.</li>
    <li>Catches you choose to share, with the name of the water. Never a spot's name, your notes or exact coordinates.</li>
    <li>Species counts and water temperatures drawn from shared catches, placed to about a kilometer at best.</li>
    <li>Team names, weights and results of published tournaments, which anyone can open on the web.</li>
  </ul>

  <h2>Who else handles data</h2>
  <ul>
    <li>USGS and NOAA get rounded coordinates from our server, with nothing about you.</li>
    <li>Mapbox serves the satellite map and sees which area your phone loads.</li>
    <li>Firebase Crashlytics gets crash reports with your phone model and an installation ID, without your name or e-mail.</li>
    <li>Apple or Google handles payment. Our hosting and mail providers store data and deliver mail for us.</li>
  </ul>

  <h2>Export and deletion</h2>
  <p>Export your trips from the Logbook. To delete your account, open Profile and tap Delete account, or write to us from
    your account's address. That removes your spots, trips, catches, photos, follows and reactions. Tournaments you
    published stay under “Former host”, and your entries keep only the team name.</p>

  <h2>Contact</h2>
  <p><a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a></p>
</article>
{{end}}
