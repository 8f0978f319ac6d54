<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Lullbeat</title>
  <link rel="icon" href="/assets/src/assets/images/artwork.png" />
  <style>
    @font-face {
      font-family: Figtree-Regular;
      src: url(/assets/src/assets/fonts/Figtree-Regular.ttf);
    }
    @font-face {
      font-family: Figtree-Medium;
      src: url(/assets/src/assets/fonts/Figtree-Medium.ttf);
    }
    @font-face {
      font-family: Figtree-SemiBold;
      src: url(/assets/src/assets/fonts/Figtree-SemiBold.ttf);
    }
    html {
      background: #05060b;
      color-scheme: dark;
    }
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
    }
    #root {
      display: flex;
      overflow: hidden;
    }
    #panel {
      display: none;
    }
    @media (min-width: 760px) {
      html {
        align-items: center;
        display: flex;
        justify-content: center;
        padding-right: 340px;
      }
      /* The transform keeps sheets and toasts, which have a fixed position, inside the phone. */
      body {
        max-height: 844px;
        transform: scale(1);
        width: 390px;
      }
      #panel {
        color: #a9b4c4;
        display: block;
        font: 13px Figtree-Regular;
        inset: 0 auto 0 410px;
        overflow: auto;
        position: absolute;
        width: 320px;
      }
      fieldset {
        border: 1px solid #2a3040;
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 8px 0;
      }
    }
  </style>
  <div id="root"></div>
  <aside id="panel"></aside>
  <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
</html>
