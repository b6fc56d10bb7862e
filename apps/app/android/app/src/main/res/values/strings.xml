<resources>
    <string name="app_name">Guilda Anime</string>
</resources>
