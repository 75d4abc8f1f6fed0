<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/night_accent"
        android:pathData="M33 71V53C33 41 44 35 54 28C64 35 75 41 75 53V71L67.5 61V53C67.5 46 61 42 54 37C47 42 40.5 46 40.5 53V61Z" />
    <path
        android:fillColor="@color/night_text"
        android:fillType="evenOdd"
        android:pathData="M52.5 51H55.5L75 77H56.2L55.8 70.5H52.2L51.8 77H33ZM52.4 67H55.6L55.3 62.2H52.7ZM52.9 59.2H55.1L54.9 56H53.1Z" />
</vector>
