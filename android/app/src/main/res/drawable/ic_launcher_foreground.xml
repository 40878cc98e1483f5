<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#FAFCFF" android:pathData="M35,30h38v48h-38z"/>
  <path android:fillColor="#B9CBE8" android:pathData="M35,40h38v1h-38zM35,49h38v1h-38zM35,58h38v1h-38zM35,71h38v1h-38z"/>
  <path android:fillColor="#D6453D" android:pathData="M42,30h1.4v48h-1.4z"/>
  <path android:fillColor="#1F3F94" android:pathData="M47,36.5h21v2.5h-21zM47,45.5h14v2.5h-14z"/>
  <path android:fillColor="#1B2540" android:pathData="M47,54h22v13h-22z"/>
  <path android:fillColor="#FAFCFF" android:pathData="M52.6,60.9l1.5,-1.5l2.4,2.4l5.4,-5.4l1.5,1.5l-6.9,6.9z"/>
</vector>
